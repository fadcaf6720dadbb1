<!-- Android 12 and later. Cloud backup is off; a phone-to-phone transfer carries the user's data and nothing else -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="root" path="fanous-user.db" />
        <include domain="root" path="fanous-user.db-wal" />
        <include domain="database" path="async-storage" />
    </device-transfer>
</data-extraction-rules>
