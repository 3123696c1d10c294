const STYLES = `
  :root { color-scheme: light dark; font: 17px/1.4 system-ui, sans-serif; }
  body { max-width: 360px; margin: 0 auto; padding: 40px 24px; background: Canvas; }
  h1 { margin: 0; font-size: 24px; }
  p { margin: 6px 0 0; }
  label { display: block; margin-top: 20px; font-size: 15px; font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; border-radius: 8px; font: inherit; }
  input { margin-top: 6px; padding: 0 12px; border: 1px solid GrayText; font-size: 17px; font-weight: 400; }
  button { margin-top: 24px; border: 0; background: #087a76; color: white; font-weight: 600; }
  button[formnovalidate] { margin-top: 6px; background: none; color: CanvasText; }
  [role='alert'] { color: light-dark(#c2252c, #ff8580); }
`;

export function renderSignInPage(hasFailed: boolean): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>Example Identity</title>
      <style>${STYLES}</style>
      <h1>Example Identity</h1>
      <p>Sign in with a test login to continue to Inkhall.</p>
      <form method="post">
        <label>Email <input name="email" type="email" autocomplete="username" required></label>
        <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
        ${hasFailed ? '<p role="alert">The email or password is incorrect.</p>' : ''}
        <button name="choice" value="continue">Continue</button>
        <button name="choice" value="decline" formnovalidate>Decline</button>
      </form>
    </html>`;
}
