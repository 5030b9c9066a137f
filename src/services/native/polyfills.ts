// Hermes lacks crypto.getRandomValues and the parts of Intl that i18next and @date-fns/tz use.
// Each Intl polyfill depends on those above it.
import 'react-native-get-random-values';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
