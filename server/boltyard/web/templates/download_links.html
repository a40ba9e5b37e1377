{% if ios_download_url or android_download_url %}
<p class="download-links">
  Don’t have the app?
  {% if ios_download_url %}<a href="{{ ios_download_url }}">App Store</a>{% endif %}
  {% if android_download_url %}<a href="{{ android_download_url }}">Google Play</a>{% endif %}
</p>
{% endif %}
