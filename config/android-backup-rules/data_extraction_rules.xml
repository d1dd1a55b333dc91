<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Only the listed paths are copied, so tokens, accounts and the post queue are
  not. Cloud backup omits the media, because it stops entirely above 25 MB.
-->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="SQLite" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <include domain="file" path="media" />
  </device-transfer>
</data-extraction-rules>
