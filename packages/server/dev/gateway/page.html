{# The fake gateway's hosted page. It has its own look, as a real gateway would. #}
<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>بوابة الدفع التجريبية</title>
    <link rel="icon" href="data:," />
    {% if is_decided %}<meta http-equiv="refresh" content="1; url={{ return_url }}" />{% endif %}
    <style>
      * { box-sizing: border-box; margin: 0; }
      body { background: #f3f6f5; color: #14211f; font: 15px/1.6 'IBM Plex Sans Arabic', system-ui, sans-serif; }
      header { background: #0b4f47; color: #fff; padding: 20px 20px 72px; text-align: center; }
      h1 { font-size: 15px; font-weight: 500; }
      .amount { font-size: 34px; font-weight: 700; }
      .merchant { color: #bfe3dd; margin-top: 12px; }
      main { display: grid; gap: 12px; max-width: 420px; margin: -52px auto 0; padding: 0 20px 24px; }
      section { background: #fff; border: 1px solid #dde5e3; border-radius: 16px; padding: 16px; }
      dl { display: grid; grid-template-columns: auto 1fr; gap: 10px 16px; }
      dt, .hint { color: #566764; font-size: 13px; }
      dd { font-weight: 600; text-align: left; }
      .hint { text-align: center; }
      form { display: grid; gap: 10px; }
      button, a { display: grid; place-items: center; min-height: 50px; border: 0; border-radius: 12px; color: #0b4f47; cursor: pointer; font: inherit; font-weight: 600; text-decoration: none; }
      button:active, a:active { opacity: 0.7; }
      button[value='succeed'] { background: #0b6b5f; color: #fff; }
      button[value='decline'] { background: #fde9e7; color: #b3261e; }
      .bank { background: #fff; border: 1px solid #dde5e3; }
    </style>
  </head>
  <body>
    <header>
      <h1>بوابة الدفع التجريبية</h1>
      <p class="merchant">اشتراك شهري لدى مقعدي</p>
      <p class="amount">{{ amount }} د.ع</p>
    </header>
    <main>
      <section>
        <dl>
          <dt>رقم البطاقة</dt>
          <dd dir="ltr">•••• •••• •••• 4242</dd>
          <dt>تنتهي في</dt>
          <dd dir="ltr">12/30</dd>
          <dt>رقم العملية</dt>
          <dd dir="ltr">{{ session_id }}</dd>
        </dl>
      </section>
      {% if is_expired %}
      <section class="hint" role="alert">انتهت مهلة هذه العملية. ابدأ الدفع من جديد في التطبيق.</section>
      {% elif is_decided %}
      <section class="hint" role="status">اكتملت العملية. نعيدك إلى مقعدي…</section>
      {% else %}
      <p class="hint">لا يُسحب أي مبلغ هنا. اختر النتيجة التي تريد تجربتها.</p>
      <form method="post">
        <button name="decision" value="succeed">إتمام الدفع</button>
        <button name="decision" value="decline">رفض البطاقة</button>
      </form>
      <a class="bank" href="demobank://pay/{{ session_id }}">الدفع من تطبيق المصرف</a>
      {% endif %}
      <a href="{{ return_url }}">العودة إلى مقعدي</a>
    </main>
  </body>
</html>
