import { encodeAttribute, renderPage } from './html.ts';

export function renderLocalStoragePage(action: string): string {
  return renderPage(
    'Loading session',
    `<form method="post" action="${action}">
<input type="hidden" name="shib_idp_ls_exception.shib_idp_session_ss">
<input type="hidden" name="shib_idp_ls_success.shib_idp_session_ss" value="false">
<input type="hidden" name="shib_idp_ls_supported">
<input type="hidden" name="_eventId_proceed">
<input type="submit" value="Continue">
</form>`,
  );
}

export function renderPasswordPage(action: string, csrfToken: string, isRetry: boolean): string {
  return renderPage(
    'Sign in',
    `<form action="/help"><input name="keyword" placeholder="Search help"></form>
${isRetry ? '<p class="form-error">The ID or password is incorrect.</p>' : ''}
<form method="post" action="${action}">
<input type="hidden" name="csrf_token" value="${csrfToken}">
<label>ID <input name="j_username" value=""></label>
<label>Password <input type="password" name="j_password"></label>
<label><input type="checkbox" name="donotcache" value="1"> Do not remember me</label>
<button type="submit" name="_eventId_proceed">Sign in</button>
</form>`,
  );
}

export function renderConsentPage(action: string): string {
  return renderPage(
    'Information release',
    `<form method="post" action="${action}">
<input type="hidden" name="_shib_idp_consentIds" value="uid">
<input type="checkbox" name="_shib_idp_consentIds" value="mail" checked>
<input type="radio" name="_shib_idp_consentOptions" value="_shib_idp_doNotRememberConsent">
<input type="radio" name="_shib_idp_consentOptions" value="_shib_idp_rememberConsent" checked>
<input type="submit" name="_eventId_AttributeReleaseRejected" value="Reject">
<input type="submit" name="_eventId_proceed" value="Accept">
</form>`,
  );
}

export function renderOneTimeCodePage(action: string): string {
  return renderPage(
    'One-time code',
    `<form method="post" action="${action}">
<label>Code <input name="j_tokenNumber"></label>
<button type="submit" name="_eventId_proceed">Verify</button>
</form>`,
  );
}

export function renderSamlPage(action: string, relayState: string, samlResponse: string): string {
  return renderPage(
    'Returning to manaba',
    `<form method="post" action="${encodeAttribute(action)}">
<input type="hidden" name="RelayState" value="${encodeAttribute(relayState)}">
<input type="hidden" name="SAMLResponse" value="${encodeAttribute(samlResponse)}">
<input type="submit" value="Continue">
</form>`,
  );
}
