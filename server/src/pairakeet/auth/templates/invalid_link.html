{% extends "layout.html" %}
{% block content %}
<h1>{{ t("signIn.invalidLinkTitle") }}</h1>
<p class="intro">{{ t("signIn.invalidLinkBody") }}</p>
{% endblock %}
