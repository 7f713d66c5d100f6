const { readFileSync } = require('node:fs');

/**
 * The React Compiler keeps an edit from rendering what it did not change. It takes objects to be immutable, which MobX
 * stores are not, so a file that can reach a store is left as written.
 */
const isCompiled = (file) =>
  /[\\/]src[\\/](ui|features)[\\/]/.test(file) &&
  !file.includes('node_modules') &&
  !/\buseApp\(|\busePriceBook\(|from 'mobx/.test(readFileSync(file, 'utf8'));

module.exports = (api) => {
  api.cache(true);
  return { presets: ['babel-preset-expo'], plugins: [['babel-plugin-react-compiler', { sources: isCompiled }]] };
};
