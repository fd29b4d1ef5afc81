import type { ListLayout } from './manaba-pages.ts';
import type { MockState } from './mock-state.ts';

export const SSO_PATH = '/idp/profile/SAML2/Redirect/SSO';
export const ASSERTION_PATH = '/Shibboleth.sso/SAML2/POST';

export type FormFields = Record<string, string | string[] | undefined>;

/** The mutable state that the mock's sites share. */
export type MockContext = {
  state: MockState;
  listLayout: ListLayout;
  /** `thirdOrigin` is the target of the `third_origin_*` faults. */
  origins: { manabaOrigin: string; idpOrigin: string; thirdOrigin: string };
  /** The `SAMLResponse` values that the IdP has issued and manaba has not consumed. */
  pendingAssertions: Set<string>;
};
