export * from './AreaMap';
export * from './PinMap';
export * from './PriceMap';
