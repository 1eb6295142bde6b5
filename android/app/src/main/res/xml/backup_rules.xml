<!-- Android 11 and earlier. The session token is outside these paths. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="attachments" />
</full-backup-content>
