import { jsx, jsxs } from 'react/jsx-runtime';

import { renderIosWidget } from '../src/platform/widget/ios-widget-layout';

// The names that the JSX transform uses in a `widget` function, in release and in development.
const JSX_GLOBALS = { _jsx: jsx, _jsxs: jsxs, _jsxDEV: jsxs, _jsxFileName: 'widget' };

/**
 * Evaluates the layout's compiled source text as the iOS widget extension does: without its
 * module's scope, and with SwiftUI's views and modifiers as globals.
 */
export function loadIosLayout(swiftUiGlobals: object): typeof renderIosWidget {
  const evaluate = new Function('globals', `with (globals) return (${String(renderIosWidget)});`);
  return evaluate({ ...swiftUiGlobals, ...JSX_GLOBALS });
}
