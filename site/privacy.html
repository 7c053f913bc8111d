<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Daybound privacy policy</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <h1>Daybound privacy policy</h1>
    <p>
      Your trips stay on your phone unless you sign in. Daybound has no adverts, collects no
      analytics or crash reports, and never asks where you are. We don’t sell your data.
    </p>
    <p>
      Daybound is published by {{PUBLISHER_NAME}} (“we”), who is responsible for the data described
      here. Write to us at
      <a href="mailto:{{EXPO_PUBLIC_SUPPORT_EMAIL}}">{{EXPO_PUBLIC_SUPPORT_EMAIL}}</a>.
    </p>

    <h2>On your phone</h2>
    <p>
      Daybound stores your trips, visited countries, stay limits and settings on your phone. Without
      an account, we receive none of them.
    </p>
    <ul>
      <li>
        <strong>Phone backups.</strong> This data is left out of iCloud and Google backups. On
        Android 9 or later, a direct transfer to a new phone carries it across, together with your
        sign-in.
      </li>
      <li>
        <strong>Widgets.</strong> They get trip titles, emoji, flags, colours, dates and departure
        times, never notes or pins. Those details are left out of cloud backups too.
      </li>
      <li>
        <strong>Files.</strong> Spreadsheets, calendar files and backups that you choose are read on
        the phone. Daybound has no access to your calendar. A file that you export goes only where
        you send it, and isn’t encrypted.
      </li>
      <li>
        <strong>Errors.</strong> When something fails, Daybound notes the kind of error in the
        phone’s own log. The note holds no trip text, and Daybound sends it nowhere.
      </li>
    </ul>

    <h2>If you create an account</h2>
    <p>An account is optional. To provide it, and for no other purpose, we store:</p>
    <ul>
      <li>your email address and an account ID</li>
      <li>your trips, with their dates, stops, notes, highlights and pins</li>
      <li>your visited countries, stay limits and settings</li>
      <li>the time at which each of these last changed.</li>
    </ul>
    <p>
      Daybound asks before it uploads travel history that was on the phone when you signed in. If a
      trip is changed on two devices, the version that was replaced stays on the phone until you use
      or dismiss it.
    </p>
    <p>
      Google hosts accounts for us on Firebase, and may do so outside your country. It also handles
      your password and internet address, to sign you in and prevent abuse: see
      <a href="https://firebase.google.com/support/privacy">Firebase’s privacy information</a>. Your
      data is encrypted on its way there, and no other user can read it. It isn’t end-to-end
      encrypted, so we could.
    </p>

    <h2>Maps</h2>
    <p>
      Google serves the maps, or Apple in some iPhone and iPad versions. When a map is on screen,
      that company sees your internet address and the area you’re looking at, and collects device
      and usage details under its own policy (<a href="https://policies.google.com/privacy"
        >Google</a
      >, <a href="https://www.apple.com/legal/privacy/">Apple</a>). Daybound sends it no titles,
      dates or notes.
    </p>

    <h2>How long we keep your data</h2>
    <p>We keep it until you delete it.</p>
    <ul>
      <li>
        <strong>Deleting a trip</strong> leaves only its random ID and the time of deletion in your
        account, so that your other devices remove it too. Removing a visited country leaves its
        country code and the time, for the same reason.
      </li>
      <li>
        <strong>Delete all data</strong>, in Settings, clears the phone. While you’re signed in it
        needs a connection, because it first deletes your account’s trips, countries, limits and
        settings.
      </li>
      <li>
        <strong><a href="delete-account.html">Deleting your account</a></strong> removes all of it,
        and your email address. We keep only the former account ID and the time of the request,
        indefinitely, so that another device can’t upload your trips again.
      </li>
    </ul>

    <h2>Your rights</h2>
    <p>
      You can see, correct, export and delete your data in the app. You can also write to us to ask
      for a copy, a correction or deletion, or to object to how we use it. We use your message only
      to answer you. You may complain to the data protection authority where you live.
    </p>

    <h2>Changes</h2>
    <p>We update this page whenever Daybound’s use of data changes.</p>
  </body>
</html>
