{# The app stops its web view before this page loads; a payer who ends in a browser sees it. #}
<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>مقعدي</title>
    <style>
      body {
        display: grid;
        place-content: center;
        min-height: 90vh;
        margin: 0 20px;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>عُد إلى تطبيق مقعدي</h1>
      <p>تظهر نتيجة الدفع في التطبيق فور وصولها من بوابة الدفع.</p>
    </main>
  </body>
</html>
