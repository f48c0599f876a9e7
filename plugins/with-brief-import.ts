import type { ConfigPlugin } from 'expo/config-plugins';

export const withBriefImport: ConfigPlugin = (config) => config;
