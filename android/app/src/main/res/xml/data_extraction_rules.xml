<!-- Android 12 and later. The session token is outside these paths. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
        <include domain="file" path="attachments" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="attachments" />
    </device-transfer>
</data-extraction-rules>
