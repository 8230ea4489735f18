{% load lucide static %}<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="تابع الرحلة مباشرة، من دون حساب أو تطبيق." />
    <title>تتبّع الرحلة · مقعدي</title>
    <link rel="icon" href="{% static 'family/mark.svg' %}" />
    <link rel="stylesheet" href="{% static 'family/theme.css' %}" />
    <link rel="stylesheet" href="{% static 'family/page.css' %}" />
    <script type="module" src="{% static 'family/page.js' %}"></script>
  </head>
  <body class="is-message" data-time-zone="{{ time_zone }}" data-tone="neutral">
    <header>
      <p class="brand"><img src="{% static 'family/mark.svg' %}" alt="" />مقعدي</p>
      <button id="recenter" type="button" aria-label="أظهر المركبة على الخريطة" hidden>
        {% lucide "locate-fixed" size=22 aria_hidden="true" %}
      </button>
    </header>

    <main>
      <div class="stage">
        <div class="illustration" aria-hidden="true">
          <span data-icon="vehicle">{% lucide "bus-front" %}</span>
          <span data-icon="clock" hidden>{% lucide "clock" %}</span>
          <span data-icon="check" hidden>{% lucide "circle-check-big" %}</span>
          <span data-icon="skipped" hidden>{% lucide "calendar-off" %}</span>
          <span data-icon="absent" hidden>{% lucide "user-x" %}</span>
          <span data-icon="offline" hidden>{% lucide "wifi-off" %}</span>
          <span data-icon="invalid" hidden>{% lucide "link-2-off" %}</span>
        </div>
        <div
          id="map"
          role="region"
          aria-label="خريطة موقع المركبة"
          dir="ltr"
          data-script-url="{% static 'leaflet/leaflet.js' %}"
          data-style-url="{% static 'leaflet/leaflet.css' %}"
          data-tile-url="{{ tile_url }}"
          data-attribution="{{ tile_attribution }}"
          hidden
        ></div>
        <template id="vehicle-icon">{% lucide "bus-front" size=20 aria_hidden="true" %}</template>
      </div>

      <section class="sheet">
        <p id="offline" class="notice" role="alert" hidden>
          {% lucide "wifi-off" size=18 aria_hidden="true" %}لا يوجد اتصال. نعيد المحاولة تلقائياً.
        </p>
        <div class="summary" role="status">
          <h1 id="title">جارٍ تحميل الرحلة</h1>
          <p id="badge" class="badge" hidden></p>
          <p id="detail" class="secondary"></p>
          <noscript>فعّل جافاسكربت في المتصفح لمتابعة الرحلة.</noscript>
        </div>
        <div id="driver" class="driver" hidden>
          <span id="driver-initial" class="avatar" aria-hidden="true"></span>
          <p><span class="secondary">السائق</span><strong id="driver-name"></strong></p>
          <p id="plate-field">
            <span class="secondary">رقم اللوحة</span><bdi id="plate" class="plate" dir="ltr"></bdi>
          </p>
        </div>
        <p id="privacy" class="privacy secondary" hidden>
          {% lucide "shield-check" size=16 aria_hidden="true" %}رابط خاص يتوقف عند انتهاء الرحلة.
        </p>
      </section>
    </main>
  </body>
</html>
