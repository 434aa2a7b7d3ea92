title: Mecánica y mantenimiento
order: 12
