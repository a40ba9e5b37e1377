{% extends "notice.html" %}

{% block title %}This one has sold{% endblock %}
{% block picture %}
<span class="sold-photo">
  <img src="{{ photo_url }}" alt="" />
  <span class="badge">Sold</span>
</span>
{% endblock %}
{% block message %}<bdi>{{ title }}</bdi> is no longer for sale.{% endblock %}
