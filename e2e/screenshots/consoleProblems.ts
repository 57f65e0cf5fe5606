import type { Page } from '@playwright/test';

const THIRD_PARTY_MESSAGES = [
  // Chromium reports every failed request, including those that a capture fails on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // react-native-web reports what React Native libraries ask of it.
  /^Animated: `useNativeDriver` is not supported/,
  /^BackHandler is not supported on web/,
  // Its TouchableWithoutFeedback, the backdrop of every sheet, predates React 19.
  /^Accessing element\.ref was removed/,
];

/** Returns a list that collects the app's own console warnings and errors from now on. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !THIRD_PARTY_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
  return problems;
}
