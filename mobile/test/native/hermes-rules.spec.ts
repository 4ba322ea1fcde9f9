import { Linter } from 'eslint';
import rules from '../../eslint-hermes-rules';

function listViolatedRules(code) {
  const languageOptions = { parserOptions: { ecmaFeatures: { jsx: true } } };
  return new Linter().verify(code, { languageOptions, rules }).map(({ ruleId }) => ruleId);
}

it.each([
  'structuredClone(trip)',
  'events.toSorted()',
  'Object.groupBy(events, getDay)',
  'eventsById.values().map(getTitle)',
  'AbortSignal.timeout(1000)',
  'new Intl.RelativeTimeFormat()',
  'new Intl.NumberFormat().formatToParts(1)',
  'date.getHours()',
  'new Date(2027, 5, 3)',
  "Platform.OS === 'web'",
  'Platform.select({ web: 1 })',
  "import { Pressable } from 'react-native-gesture-handler'",
  "import { TouchableOpacity } from '@gorhom/bottom-sheet'",
  '<ActivityIndicator aria-hidden />',
  '<Animated.ScrollView aria-label="Days" />',
])('rejects %s', (code) => {
  expect(listViolatedRules(code)).toEqual([expect.stringMatching(/^no-restricted-/)]);
});

it.each([
  'Object.values(events).map(getTitle)',
  '[...eventsById.values()].map(getTitle)',
  'new Intl.DateTimeFormat().formatToParts(0)',
  'date.getUTCHours()',
  "Platform.OS === 'ios'",
  "import { Pressable } from 'react-native'",
  "import { GestureDetector } from 'react-native-gesture-handler'",
  '<Animated.View aria-hidden />',
  '<ScrollView accessibilityLabel="Days" />',
])('accepts %s', (code) => {
  expect(listViolatedRules(code)).toEqual([]);
});
