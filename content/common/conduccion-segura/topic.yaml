title: Clima, conducción preventiva y eficiente
order: 14
