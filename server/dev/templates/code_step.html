{% extends "production/code_step.html" %}
{% block content %}
{{ super() }}
<a href="/dev/outbox" target="_blank" lang="en">Open the development outbox</a>
{% endblock %}
