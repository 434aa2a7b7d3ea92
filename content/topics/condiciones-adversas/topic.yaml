title: Firme, clima y conducción nocturna
order: 4
