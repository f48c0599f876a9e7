module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Drizzle's generated migrations.js imports its .sql files as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
