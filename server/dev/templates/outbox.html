{% extends "layout.html" %}
{% block content %}
<h1>Outbox</h1>
<p class="intro">The development server sends no e-mail. Newest first.</p>
{% for email in emails %}
<p class="notice"><strong>{{ email.subject }}</strong><br />{{ email.recipient }}</p>
{% else %}
<p class="footnote">Nothing yet. Ask for a sign-in code, then reload this page.</p>
{% endfor %}
{% endblock %}
