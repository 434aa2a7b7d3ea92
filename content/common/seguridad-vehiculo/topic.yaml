title: Cinturón, casco y puesto de conducción
order: 12
