// Logic and server tests run without React Native, so they need neither its preset nor NativeWind's JSX runtime.
module.exports = {
  targets: { node: 'current' },
  presets: ['@babel/preset-env', '@babel/preset-typescript', ['@babel/preset-react', { runtime: 'automatic' }]],
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
