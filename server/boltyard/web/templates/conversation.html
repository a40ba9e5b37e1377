{% extends "notice.html" %}

{% block title %}Continue in the app{% endblock %}
{% block picture %}<span class="icon-circle"><span class="icon message-circle"></span></span>{% endblock %}
{% block message %}Messages are private, so they only open in Boltyard on your phone.{% endblock %}
{% block action %}Open in Boltyard{% endblock %}
