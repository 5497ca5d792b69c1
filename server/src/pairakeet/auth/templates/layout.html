<!doctype html>
<html lang="{{ locale }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ t("signIn.title") }}</title>
    <link rel="icon" href="/auth/static/mascot.svg" />
    <link rel="stylesheet" href="/auth/static/sign-in.css" />
  </head>
  <body>
    <main>
      <img class="mascot" src="/auth/static/mascot.svg" width="168" height="119" alt="" />
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
