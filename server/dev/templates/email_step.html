{% extends "production/email_step.html" %}
{% block content %}
{{ super() }}
<form method="post" action="/dev/sign-in?{{ query }}" lang="en" dir="ltr">
  <p class="notice">
    <strong>Test logins.</strong> “New account” is empty on every click. “Demo history” is the same
    account on every device.
  </p>
  <button class="secondary" name="login" value="new">New account</button>
  <button class="secondary" name="login" value="demo">Demo history</button>
  <button class="secondary" name="login" value="sam">Premium couple: Sam</button>
  <button class="secondary" name="login" value="yuki">Premium couple: Yuki</button>
  <button class="secondary" name="login" value="latest">Join the latest account</button>
</form>
{% endblock %}
