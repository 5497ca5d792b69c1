{% extends "layout.html" %}
{% block content %}
<h1>{{ t("signIn.title") }}</h1>
<p class="intro">{{ t("signIn.intro") }}</p>
<form method="post" action="/auth/authorize?{{ query }}" novalidate>
  <label for="email">{{ t("signIn.emailLabel") }}</label>
  <input
    id="email" name="email" type="email" value="{{ email }}" dir="ltr"
    autocomplete="email" autocapitalize="none" spellcheck="false" autofocus required
    {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}
  />
  {% if error %}<p id="error" class="error" role="alert">{{ t(error) }}</p>{% endif %}
  <button>{{ t("signIn.sendCode") }}</button>
</form>
<p class="footnote">{{ t("signIn.footnote") }}</p>
{% endblock %}
