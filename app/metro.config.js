const { getDefaultConfig } = require('expo/metro-config');

const writeUsedValibot = require('./used-valibot');

const config = getDefaultConfig(__dirname);
config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
config.resolver.sourceExts.push('po');

const usedValibot = writeUsedValibot();
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'valibot' && platform === 'web' && !context.dev
    ? { type: 'sourceFile', filePath: usedValibot }
    : context.resolveRequest(context, name, platform);

module.exports = config;
