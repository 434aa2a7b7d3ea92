title: Permisos y conductor novel
order: 15
