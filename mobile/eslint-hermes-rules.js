// Node and Chromium, where the tests run, accept all of these APIs. A phone does not.

const MISSING_API = 'Hermes or React Native lacks this API.';
const STALE_TIMEZONE =
  'Hermes keeps the old time zone after travel. Use UTC or the functions in core/src/time.';

const MISSING_GLOBALS = [
  'structuredClone',
  'TextDecoder',
  'Iterator',
  'crypto',
  'Buffer',
  'document',
  'localStorage',
];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['timeout', 'any'],
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  URL: ['canParse', 'parse'],
};

const MISSING_METHODS = ['toSorted', 'formatRange', 'formatRangeToParts', 'throwIfAborted'];
const AVAILABLE_INTL_MEMBERS = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

const ITERATOR_SOURCES = '/^(keys|values|entries|matchAll)$/';
const ITERATOR_HELPERS =
  '/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/';
const LOCAL_TIME_METHODS =
  '/^(get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|to(Locale)?(Date|Time)String)$/';

/** These pass their props to a native view that does not read `aria-*`, or drop them. */
const COMPONENTS_WITHOUT_ARIA =
  '/^(ActivityIndicator|Modal|RefreshControl|Switch|Svg|MapView|Marker|SafeAreaView|GestureHandlerRootView|ScreenList)$|(ScrollView|FlatList|FlashList|SectionList)$/';

module.exports = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_API })),
  ],
  'no-restricted-properties': [
    'error',
    { object: 'Intl', allowProperties: AVAILABLE_INTL_MEMBERS, message: MISSING_API },
    ...MISSING_METHODS.map((property) => ({ property, message: MISSING_API })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: MISSING_API })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        `MemberExpression[property.name=${ITERATOR_HELPERS}] > ` +
        `CallExpression[callee.property.name=${ITERATOR_SOURCES}][callee.object.name!='Object']`,
      message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
    },
    {
      selector: `CallExpression[arguments.length=0][callee.property.name=${LOCAL_TIME_METHODS}]`,
      message: STALE_TIMEZONE,
    },
    {
      selector: 'CallExpression[callee.property.name=/^set(FullYear|Month|Date|Hours|Minutes)$/]',
      message: STALE_TIMEZONE,
    },
    { selector: "NewExpression[callee.name='Date'][arguments.length>1]", message: STALE_TIMEZONE },
    {
      selector: 'ObjectExpression > Property[key.name=/^(notation|signDisplay)$/]',
      message: 'Intl.NumberFormat ignores this option on iOS.',
    },
    {
      selector:
        "MemberExpression[property.name='formatToParts'][object.callee.property.name='NumberFormat']",
      message: 'Intl.NumberFormat lacks formatToParts on iOS.',
    },
    {
      selector: [
        "BinaryExpression[left.property.name='OS'][right.value='web']",
        "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
      ].join(', '),
      message: 'The app has no web branch. Put browser code in dev/preview/stand-ins.',
    },
    {
      selector:
        'ImportDeclaration[source.value=/^(react-native-gesture-handler|@gorhom)/] > ' +
        'ImportSpecifier[imported.name=/Pressable|Touchable|Button/]',
      message: "Gesture Handler's pressables ignore aria-* props on a phone. Use our Touchable.",
    },
    {
      selector:
        `JSXOpeningElement:matches([name.name=${COMPONENTS_WITHOUT_ARIA}], [name.property.name=${COMPONENTS_WITHOUT_ARIA}]) > ` +
        'JSXAttribute[name.name=/^aria-/]',
      message:
        'This component ignores aria-* props on a phone. Use an accessibility* prop, or wrap it in a View.',
    },
  ],
};
