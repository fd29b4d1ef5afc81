import { parseAssignmentList } from '@campus/mobile/src/data/lms/manaba/parse-assignment-list.ts';
import { parseSignInForm } from '@campus/mobile/src/data/lms/manaba/parse-sign-in-form.ts';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { renderConsentPage, renderPasswordPage } from './idp-pages.ts';
import { renderListPage } from './manaba-pages.ts';
import { createMockState } from './mock-state.ts';

const PARAMETERS = { seed: 20270111, numRuns: 1000 };
const LIST_PAGE = renderListPage(createMockState(0).items, { language: 'ja', columnCount: 6 });
const SIGN_IN_PAGE = renderPasswordPage('/sso', 'token', true) + renderConsentPage('/sso');

/** Generates `html` with ranges replaced by arbitrary text or by its own tags. */
function generateDamagedPages(html: string): fc.Arbitrary<string> {
  const edit = fc.record({
    index: fc.nat(html.length),
    deleteCount: fc.oneof(fc.nat(20), fc.nat(html.length)),
    text: fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...html.split(/(?=<)/))),
  });
  return fc
    .array(edit)
    .map((edits) =>
      edits.reduce(
        (page, { index, deleteCount, text }) =>
          page.slice(0, index) + text + page.slice(index + deleteCount),
        html,
      ),
    );
}

it('returns a list result or a named error for any damaged list page', () => {
  const property = fc.property(generateDamagedPages(LIST_PAGE), (html) => {
    const result = parseAssignmentList(html);
    expect(result.kind === 'error' ? result.reason : result.kind).toBeOneOf([
      'listed',
      'list_not_found',
      'malformed_list',
      'unexpected_page',
    ]);
  });
  fc.assert(property, PARAMETERS);
});

it('returns a form or null for any damaged sign-in page', () => {
  const property = fc.property(generateDamagedPages(SIGN_IN_PAGE), (html) => {
    expect(parseSignInForm(html)).toBeOneOf([
      null,
      expect.objectContaining({ action: expect.any(String) }),
    ]);
  });
  fc.assert(property, PARAMETERS);
});
