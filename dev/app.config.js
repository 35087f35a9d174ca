const { version } = require('../package.json');

module.exports = {
    name: 'Stepdial',
    slug: 'stepdial-preview',
    version,
    platforms: ['web'],
    userInterfaceStyle: 'automatic',
    web: { output: 'single' },
    experiments: { reactCompiler: true },
};
