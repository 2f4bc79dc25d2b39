<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Parapet development mailbox</title>
    <style>
      :root {
        color-scheme: light dark;
        font: 16px/1.5 system-ui, sans-serif;
      }
      main {
        max-width: 720px;
        margin: 32px auto;
        padding: 0 16px;
      }
      details {
        border-top: 1px solid #8885;
      }
      summary {
        padding: 12px 0;
        cursor: pointer;
      }
      small {
        display: block;
        margin-left: 18px;
      }
      iframe {
        width: 100%;
        height: 480px;
        border: 0;
      }
      pre {
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Development mailbox</h1>
      <p>
        Newest first. Reload to see new mail. Push notifications are in the
        <a href="push-log.json">push log</a>.
      </p>
      {% for message in messages %}
      <details>
        <summary>
          <strong>{{ message.subject }}</strong>
          <small>To {{ message.to }} at {{ message.sentAt }}</small>
        </summary>
        <iframe sandbox title="{{ message.subject }}" srcdoc="{{ message.html }}"></iframe>
        <pre>{{ message.text | urlize }}</pre>
      </details>
      {% else %}
      <p>No mail yet. Ask for a sign-in code in the app.</p>
      {% endfor %}
    </main>
  </body>
</html>
