title: Accidentes y primeros auxilios
order: 14
