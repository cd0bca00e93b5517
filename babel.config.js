module.exports = function configureBabel(api) {
  api.cache(true);
  // zustand's middleware reads `import.meta`, which Metro does not support without this transform.
  // The preset adds React Compiler when app.json sets `experiments.reactCompiler`.
  return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
