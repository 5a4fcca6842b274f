import { Gauge } from 'prom-client';

export const addGauge = (registry, name, help, options) =>
  new Gauge({ name: `towfolk_${name}`, help, registers: [registry], ...options });
