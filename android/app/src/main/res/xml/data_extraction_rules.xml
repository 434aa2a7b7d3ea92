<?xml version="1.0" encoding="utf-8"?>
<!--
    Nothing goes to a cloud backup. From Android 12, a direct transfer to another phone ignores allowBackup="false",
    and carries the private copy of the progress (phone-files.ts) and nothing else.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
        <exclude domain="device_root" path="." />
        <exclude domain="device_file" path="." />
        <exclude domain="device_database" path="." />
        <exclude domain="device_sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="progress" />
    </device-transfer>
</data-extraction-rules>
