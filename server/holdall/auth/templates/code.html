<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 32px 16px; font-family: system-ui, sans-serif">
    <div style="max-width: 420px; margin: 0 auto; font-size: 16px; line-height: 24px">
      <h1 style="font-size: 22px">Sign in to Holdall</h1>
      <p>Enter this code in the app:</p>
      <p style="font-size: 36px; font-weight: 700; letter-spacing: 6px">{{ code }}</p>
      <p>It works once, for the next {{ lifetime_minutes }} minutes.</p>
      <p style="font-size: 14px">
        If you didn't ask for it, you can ignore this email. Nobody can sign in without the code.
      </p>
    </div>
  </body>
</html>
