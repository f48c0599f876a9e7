// `expo export` runs in this directory, and NativeWind's Tailwind process reads the configuration of its working directory.
module.exports = require('../../tailwind.config');
