{% extends "notice.html" %}

{% block title %}Your account is deleted{% endblock %}
{% block picture %}<span class="icon-circle"><span class="icon check"></span></span>{% endblock %}
{% block message %}
{% if was_suspended %}
Because it was suspended, its e-mail address and number can’t be used on Boltyard for a year.
{% else %}
You’re signed out everywhere. You can sign up again with the same e-mail address and number.
{% endif %}
{% endblock %}
