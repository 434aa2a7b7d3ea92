title: Mandos, postura y conducción eficiente
order: 2
