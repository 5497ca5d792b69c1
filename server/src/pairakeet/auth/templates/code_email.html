{# Mail clients drop style sheets, so every style is inline. -#}
<!doctype html>
<html lang="{{ locale }}" dir="{{ direction }}">
  <body style="margin: 0; padding: 32px 16px; background: #fbfaf7; color: #1b2233; font-family: Nunito, system-ui, sans-serif; line-height: 1.5; text-align: center">
    <div style="max-width: 420px; margin: 0 auto; padding: 24px; border: 2px solid #e8e5de; border-bottom-width: 5px; border-radius: 22px; background: #ffffff">
      <h1 style="margin: 0; font-size: 26px; font-weight: 900">Pairakeet</h1>
      <p>{{ t("email.body") }}</p>
      <p dir="ltr" style="padding: 12px; border-radius: 18px; background: #dffaf3; color: #08705f; font-size: 32px; font-weight: 900; letter-spacing: 8px">{{ code }}</p>
      <p style="margin-bottom: 0; color: #5a6478; font-size: 14px">{{ t("email.footnote") }}</p>
    </div>
  </body>
</html>
