<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. data_extraction_rules.xml gives the reasons. -->
<full-backup-content>
  <include domain="file" path="SQLite" />
  <include domain="file" path="media" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
