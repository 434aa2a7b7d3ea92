<?xml version="1.0" encoding="utf-8"?>
<paths>
    <!-- The only folder that the share sheet may hand to another app. -->
    <cache-path name="exports" path="exports/" />
</paths>
