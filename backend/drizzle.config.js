export default {
  dialect: 'postgresql',
  schema: './src/database/schema',
  out: './migrations',
  casing: 'snake_case',
};
