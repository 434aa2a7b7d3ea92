title: Mecánica y mantenimiento
order: 8
