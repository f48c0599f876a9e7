export * from './moderation';
export * from './profiles';
export * from './rate-limits';
export * from './reports';
export * from './rooms';
export * from './users';
