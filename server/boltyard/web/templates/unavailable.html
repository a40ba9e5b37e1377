{% extends "notice.html" %}

{% block title %}This listing isn’t available{% endblock %}
{% block picture %}<span class="icon-circle"><span class="icon search-x"></span></span>{% endblock %}
{% block message %}It may have been taken down, or the link may be incomplete.{% endblock %}
