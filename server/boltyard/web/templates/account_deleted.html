{% extends "notice.html" %}

{% block title %}Your account is deleted{% endblock %}
{% block picture %}<span class="icon-circle"><span class="icon check"></span></span>{% endblock %}
{% block message %}You’re signed out everywhere. You can sign up again with the same e-mail address and number.{% endblock %}
