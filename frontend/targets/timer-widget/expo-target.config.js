/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'TimerWidget',
  displayName: config.name,
  deploymentTarget: '16.4',
});
