export * from './actions';
export * from './factories';
export * from './renderApp';
export * from './renderScreens';
