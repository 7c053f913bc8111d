<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your Daybound account</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <h1>Delete your Daybound account</h1>
    <p>
      Daybound is published by {{PUBLISHER_NAME}}. You can delete your account at any time, with or
      without the app. This can’t be undone.
    </p>

    <h2>In the app</h2>
    <ol>
      <li>Connect to the internet, open <strong>Settings</strong> and choose your account.</li>
      <li>Choose <strong>Delete account</strong>.</li>
      <li>Enter your password and choose <strong>Delete my account</strong>.</li>
    </ol>
    <p>If the deletion is interrupted, sign in again to finish or cancel it.</p>

    <h2>Without the app</h2>
    <p>
      Write to
      <a href="mailto:{{EXPO_PUBLIC_SUPPORT_EMAIL}}?subject=Delete%20my%20Daybound%20account"
        >{{EXPO_PUBLIC_SUPPORT_EMAIL}}</a
      >
      from your account’s email address. Don’t send your password. We’ll reply to check that the
      request is yours, and delete the account within 30 days of your answer.
    </p>

    <h2>What is deleted</h2>
    <p>
      Your email address and password, and every trip, visited country, stay limit and setting in
      the account.
    </p>

    <h2>What is kept</h2>
    <ul>
      <li>
        The former account ID and the time of the request, indefinitely. They stop another device
        uploading your trips again, and hold no email address or trip details.
      </li>
      <li>
        The trips on your own devices. To remove them, choose <strong>Delete all data</strong> in
        Settings on each one.
      </li>
      <li>Any files that you exported.</li>
    </ul>

    <h2>Delete your trips but keep the account</h2>
    <p>
      While signed in and online, choose <strong>Delete all data</strong> in Settings. The
      <a href="privacy.html">privacy policy</a> has the details.
    </p>
  </body>
</html>
