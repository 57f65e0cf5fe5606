export * from './actions';
export * from './datePicker';
export * from './factories';
export * from './inquiryFactories';
export * from './renderApp';
export * from './renderScreens';
export * from './reportFactories';
