{% extends "layout.html" %}
{% block content %}
<h1>{{ t("signIn.codeTitle") }}</h1>
<p class="intro">{{ t("signIn.codeIntro") }} <strong dir="ltr">{{ email }}</strong></p>
<form method="post" action="/auth/authorize/verify?{{ query }}" novalidate>
  <input name="email" type="hidden" value="{{ email }}" />
  <label for="code">{{ t("signIn.codeLabel") }}</label>
  <input
    id="code" name="code" inputmode="numeric" dir="ltr" autocomplete="one-time-code" autofocus required
    {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}
  />
  {% if error %}<p id="error" class="error" role="alert">{{ t(error) }}</p>{% endif %}
  {% if notice %}<p class="notice" role="status">{{ t(notice) }}</p>{% endif %}
  <button>{{ t("signIn.submit") }}</button>
  <button class="secondary" formaction="/auth/authorize?{{ query }}">{{ t("signIn.resend") }}</button>
</form>
<a href="/auth/authorize?{{ query }}">{{ t("signIn.changeEmail") }}</a>
{% endblock %}
