title: Preferencia de paso
order: 3
