title: Firme, clima y conducción nocturna
order: 6
